export const JOIN_CODE_LENGTH = 8;

/** A code inside a longer text. The character class is the server's alphabet, which omits look-alikes. */
const EMBEDDED_CODE_PATTERN = /\b[34679AC-HJKMNPRTW-Y]{4}[^A-Z0-9]?[34679AC-HJKMNPRTW-Y]{4}\b/g;

/** `ACDE-3467` */
export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, JOIN_CODE_LENGTH / 2)}-${joinCode.slice(JOIN_CODE_LENGTH / 2)}`;
}

/** The code comes last, where parseJoinCode looks for it. */
export function buildInvitation(communityName: string, joinCode: string): string {
  return `Join ${communityName} on Tailboard. Open the Crew tab, tap Join by code and enter ${formatJoinCode(joinCode)}`;
}

/** Accepts a code in any case and with any separators, or a pasted invitation that contains one. */
export function parseJoinCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const candidate = normalizedText.match(EMBEDDED_CODE_PATTERN)?.at(-1) ?? normalizedText;
  return candidate.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
}
