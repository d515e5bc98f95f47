/** "1 pack", "2 packs". */
export function plural(amount: number, noun: string): string {
  return `${amount} ${noun}${amount === 1 ? '' : 's'}`;
}

export function rollsText(rolls: number): string {
  return plural(rolls, 'roll');
}

/** "today", "tomorrow", "in 10 days". */
export function inDaysText(days: number): string {
  if (days === 0) {
    return 'today';
  }
  return days === 1 ? 'tomorrow' : `in ${days} days`;
}

/** Joins the facts that are known. */
export function factsText(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Trimmed, with each run of white space as one space. */
export function tidyText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Equal for names that differ only in case, spacing or Unicode form. */
export function comparableName(name: string): string {
  return tidyText(name.normalize('NFKC')).toUpperCase();
}
