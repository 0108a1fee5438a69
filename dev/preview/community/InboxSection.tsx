import type { ReactNode } from "react";

import type { SectionProps } from "../panel/controls";

export const InboxSection: (props: SectionProps) => ReactNode = () => null;
