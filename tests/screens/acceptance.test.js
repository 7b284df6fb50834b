import { acceptance } from "../scenarios/acceptance";
import { onPhone } from "../support/phone-user";

onPhone(acceptance);
