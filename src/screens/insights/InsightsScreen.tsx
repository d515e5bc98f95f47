import {useMemo, useState, type ReactNode} from 'react';
import {Page} from '../../components/Page';
import {useServices, useToday} from '../../context/AppContext';
import {useHouseholdOnShow} from '../../context/useHouseholdOnShow';
import {insightsOf} from '../../domain/insights/insights';
import {TWELVE_WEEKS, type Period} from '../../domain/insights/periods';
import {periodText} from './insightsText';
import {PeriodPill} from './PeriodPill';
import {SpendingTab} from './SpendingTab';
import {UnderlinedTabs} from './UnderlinedTabs';
import {UsageTab} from './UsageTab';

const TABS = ['Usage', 'Spending'] as const;

export function InsightsScreen(): ReactNode {
  const household = useHouseholdOnShow();
  const today = useToday();
  const {firstWeekday} = useServices().locale;
  const [period, setPeriod] = useState(TWELVE_WEEKS);
  const {usage, change, spending} = useMemo(
    () => insightsOf(household, period, today, firstWeekday),
    [household, period, today, firstWeekday],
  );
  const [pickedTab, setPickedTab] = useState<(typeof TABS)[number]>();
  const tab = pickedTab ?? (spending && !usage ? 'Spending' : 'Usage');
  // A column that was touched in one period means nothing in another.
  const chartsKey = periodText(period);

  function changePeriod(next: Period): void {
    // Pinned, so that a period with no spending does not switch the tab.
    setPickedTab(tab);
    setPeriod(next);
  }

  return (
    <>
      <UnderlinedTabs tabs={TABS} chosen={tab} onChoose={setPickedTab} />
      <Page key={tab}>
        <PeriodPill period={period} onChange={changePeriod} />
        {tab === 'Usage' ? (
          <UsageTab
            key={chartsKey}
            usage={usage}
            change={change}
            period={period}
          />
        ) : (
          <SpendingTab
            key={chartsKey}
            spending={spending}
            rollsPerDay={usage?.rollsPerDay ?? 0}
          />
        )}
      </Page>
    </>
  );
}
