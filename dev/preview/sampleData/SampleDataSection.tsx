import type { ReactNode } from "react";

import type { SectionProps } from "../panel/controls";

export const SampleDataSection: (props: SectionProps) => ReactNode = () => null;
