import type { Services } from "@/services/services";

import { createRequiredContext } from "./createRequiredContext";

export const [ServicesContext, useServices] = createRequiredContext<Services>("Services");
