import { evenings } from "../scenarios/evenings";
import { onPhone } from "../support/phone-user";

onPhone(evenings);
