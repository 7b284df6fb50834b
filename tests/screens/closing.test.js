import { closing } from "../scenarios/closing";
import { onPhone } from "../support/phone-user";

onPhone(closing);
