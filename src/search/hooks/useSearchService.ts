import { createServiceContext } from "@/ui/createServiceContext";

import type { SearchService } from "../searchService";

export const [SearchContext, useSearchService] = createServiceContext<SearchService>("SearchContext");
