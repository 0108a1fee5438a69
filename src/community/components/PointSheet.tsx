import { useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMapFocus } from "@/map/hooks/useMapFocus";
import { LiveRange } from "@/markers/components/LiveRange";
import { AppText } from "@/ui/AppText";
import { useNow } from "@/ui/hooks/useSystem";
import { Notice } from "@/ui/Notice";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { LoadFailure, LoadingState, StateMessage } from "@/ui/StateMessage";

import { formatAge } from "../communityText";
import { type DetailRefresh, useCachedDetail, useDetailRefresh } from "../hooks/usePointDetail";
import type { CachedPoint } from "../pointCache";
import { POINT_TYPE_STYLES } from "../pointTypes";
import { OwnReview } from "./OwnReview";
import { RatingSummary } from "./RatingSummary";
import { ReviewList } from "./ReviewList";

const AGE_UPDATE_INTERVAL_MS = 60_000;

function CacheAge({ fetchedAt }: { fetchedAt: number }): ReactElement {
  return <AppText variant="caption">Updated {formatAge(useNow(AGE_UPDATE_INTERVAL_MS) - fetchedAt)}</AppText>;
}

function PointSummary({ point: { type, summary } }: { point: CachedPoint }): ReactNode {
  if (summary === "") return null;
  return type === "hazard" ? (
    <Notice icon="alert" tone="dangerTonal" message={summary} />
  ) : (
    <AppText>{summary}</AppText>
  );
}

function RefreshNotice({ refresh, hasReviews }: { refresh: DetailRefresh; hasReviews: boolean }): ReactNode {
  if (refresh.status !== "offline" && refresh.status !== "failed") return null;
  const cause = refresh.status === "offline" ? "No connection." : "The community service isn't answering.";
  return (
    <Notice
      icon="cloud-off-outline"
      tone="neutral"
      message={`${cause} ${hasReviews ? "These are the reviews saved on this phone." : "Reviews will show once it's back."}`}
      action={refresh.retryAction}
    />
  );
}

/** What the sheet shows for a point that the cache lacks. */
function MissingPoint({ refresh }: { refresh: DetailRefresh }): ReactElement {
  switch (refresh.status) {
    case "loading":
    case "loaded":
      return <LoadingState />;
    case "removed":
      return <StateMessage icon="map-marker-off-outline" title="This spot is no longer listed" />;
    case "offline":
    case "failed":
      return (
        <StateMessage
          icon="cloud-off-outline"
          tone="warning"
          title="Couldn't load this spot"
          message="It isn't saved on this phone, and the community service is out of reach."
          action={refresh.retryAction}
        />
      );
  }
}

export function PointSheet(): ReactElement {
  const { id: pointId } = useLocalSearchParams<{ id: string }>();
  const detail = useCachedDetail(pointId);
  const refresh = useDetailRefresh(pointId);
  useMapFocus(detail.data?.point);

  if (!detail.data?.point) {
    return (
      <Sheet title="Community">
        {detail.status === "loading" && <LoadingState />}
        {detail.status === "failed" && <LoadFailure subject="this spot" onRetry={detail.retry} />}
        {detail.status === "loaded" && <MissingPoint refresh={refresh} />}
      </Sheet>
    );
  }

  const { point, cachedReviews, ownReview } = detail.data;
  return (
    <Sheet
      title={point.name}
      subtitle={
        <AppText variant="secondary">
          {POINT_TYPE_STYLES[point.type].label} · <LiveRange target={point} />
        </AppText>
      }
    >
      <SheetBody>
        <View style={styles.summary}>
          <PointSummary point={point} />
          <CacheAge fetchedAt={(cachedReviews ?? point).fetchedAt} />
        </View>
        {point.rating !== null && (
          <RatingSummary rating={point.rating} ratingCounts={cachedReviews?.ratingCounts} />
        )}
        <OwnReview pointId={pointId} postedReview={ownReview} />
        <RefreshNotice refresh={refresh} hasReviews={cachedReviews !== null} />
        {cachedReviews && (
          <ReviewList pointId={pointId} cachedReviews={cachedReviews} ownReviewId={ownReview?.id} />
        )}
        {!cachedReviews && refresh.status === "loading" && <LoadingState label="Loading reviews" />}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: 6 } });
