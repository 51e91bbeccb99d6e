import { common } from "./common";
import { driver } from "./driver";
import { notices } from "./notices";
import { operator } from "./operator";
import { payments } from "./payments";
import { places } from "./places";
import { profile } from "./profile";
import { rider } from "./rider";
import { signIn } from "./sign-in";
import { verification } from "./verification";

export const hi = { common, signIn, rider, driver, notices, verification, payments, operator, profile, places };
