import {dayAt} from '../../domain/days';
import type {RoomOutlook} from '../../domain/outlook';
import type {Confidence, RunOut} from '../../domain/prediction';
import type {Format} from '../../utils/format';
import {inDaysText, rollsText} from '../../utils/words';

export const CONFIDENCE_TEXT: Record<Confidence, string> = {
  low: 'Low confidence',
  medium: 'Medium confidence',
  high: 'High confidence',
};

export function isEstimated({rollsLeft, tally}: RoomOutlook): boolean {
  return rollsLeft !== tally.count;
}

/** "8 rolls", or "About 5" for an estimate. */
export function countText(outlook: RoomOutlook): string {
  const {rollsLeft} = outlook;
  return isEstimated(outlook) ? `About ${rollsLeft}` : rollsText(rollsLeft);
}

/** "8 left", or "About 5 left" for an estimate. */
export function leftText(outlook: RoomOutlook): string {
  return `${isEstimated(outlook) ? 'About ' : ''}${outlook.rollsLeft} left`;
}

/** "About 5 left · counted 8 on 2 Jan", where the estimate differs from the record. */
export function estimateText(
  outlook: RoomOutlook,
  format: Format,
): string | undefined {
  const {lastChecked} = outlook.tally;
  if (!lastChecked || !isEstimated(outlook)) {
    return undefined;
  }
  const day = format.shortDay(dayAt(lastChecked.at));
  return `${leftText(outlook)} · counted ${lastChecked.rolls} on ${day}`;
}

export function runOutText(runOut: RunOut | undefined): string {
  return runOut ? `Runs out ${inDaysText(runOut.daysLeft)}` : 'Not enough data';
}
