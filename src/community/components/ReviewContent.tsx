import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { ReviewInput } from "@/api/communitySchemas";
import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { RADII } from "@/ui/theme";

import { formatReviewDate } from "../communityText";
import { Stars } from "./Stars";

interface ReviewContentProps {
  title: string;
  review: ReviewInput & { updatedAt?: string };
  /** Buttons beside the title. */
  actions?: ReactNode;
}

export function ReviewContent({ title, review, actions }: ReviewContentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.content}>
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {title}
          </AppText>
          <View style={styles.byline}>
            <Stars rating={review.rating} />
            {review.updatedAt && <AppText variant="secondary">{formatReviewDate(review.updatedAt)}</AppText>}
          </View>
        </View>
        {actions}
      </View>
      {review.text !== "" && <AppText selectable>{review.text}</AppText>}
    </View>
  );
}

/** The outline that sets the user's own review apart. */
export function ReviewCard({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().card}>{children}</View>;
}

const useStyles = defineThemedStyles(({ colors }) => ({
  content: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  byline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  heading: { flex: 1, gap: 2 },
  card: { gap: 10, padding: 12, borderRadius: RADII.tile, borderWidth: 1, borderColor: colors.separator },
}));
