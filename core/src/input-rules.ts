import * as z from "zod";

/** The constraints that typed input can violate. The catalogue words each of them for users. */
export type InputRule =
  | "addressRequired"
  | "codeRequired"
  | "displayNameRequired"
  | "nameRequired"
  | "passwordRequired"
  | "recoveryKeyRequired"
  | "textRequired"
  | "titleRequired"
  | "usernameRequired"
  | "lengthRange"
  | "maxLength"
  | "maxLineCount"
  | "minLength"
  | "storableCharacters"
  | "usernameCharacters"
  | "validDate"
  | "yearRange";

type RuleLimits = { minimum?: number; maximum?: number };
type RuleViolation = RuleLimits & { rule: InputRule };

/** Returns a check that reports `rule`, and skips the later checks, unless `isValid` holds. */
export function createRuleCheck(
  rule: InputRule,
  isValid: (text: string) => boolean,
  limits: RuleLimits = {},
): z.core.$ZodCheck<string> {
  return z.refine<string>(isValid, { params: { rule, ...limits }, abort: true });
}

export function getRuleViolation(issue: z.core.$ZodRawIssue): RuleViolation | null {
  return issue.code === "custom" && issue.params?.rule ? (issue.params as RuleViolation) : null;
}
