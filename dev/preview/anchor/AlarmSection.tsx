import type { ReactNode } from "react";

import type { SectionProps } from "../panel/controls";

export const AlarmSection: (props: SectionProps) => ReactNode = () => null;
