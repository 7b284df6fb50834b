import { planning } from "../scenarios/planning";
import { onPhone } from "../support/phone-user";

onPhone(planning);
