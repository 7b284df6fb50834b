import { storedData } from "../scenarios/stored-data";
import { onPhone } from "../support/phone-user";

onPhone(storedData);
