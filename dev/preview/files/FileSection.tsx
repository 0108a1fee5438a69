import type { ReactNode } from "react";

import type { SectionProps } from "../panel/controls";

export const FileSection: (props: SectionProps) => ReactNode = () => null;
