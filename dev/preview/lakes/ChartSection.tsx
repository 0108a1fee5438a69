import type { ReactNode } from "react";

import type { SectionProps } from "../panel/controls";

export const ChartSection: (props: SectionProps) => ReactNode = () => null;
