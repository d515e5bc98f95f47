import {useState, type ReactNode} from 'react';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {RemindersOffBanner} from '../../components/RemindersOffBanner';
import {useAppState} from '../../context/AppContext';
import {plural} from '../../utils/words';
import {LeadDaysSheet} from './LeadDaysSheet';
import {QuietTimeRow} from './QuietTimeRow';

const GENTLE =
  'Reminders are silent, follow Focus and Do Not Disturb, and come at most once a day for a room.';
const NEVER_QUIET = 'Both times are the same, so there are no quiet hours.';

export function RemindersGroup(): ReactNode {
  const {quietStart, quietEnd, leadDays} = useAppState(state => state.settings);
  const [isEditingLead, setIsEditingLead] = useState(false);
  return (
    <>
      <Group
        title="Reminders"
        footnote={quietStart === quietEnd ? NEVER_QUIET : GENTLE}>
        <QuietTimeRow
          setting="quietStart"
          icon="weather-night"
          title="Quiet hours start"
        />
        <QuietTimeRow
          setting="quietEnd"
          icon="weather-sunset-up"
          title="Quiet hours end"
        />
        <ListRow
          icon="bell-ring-outline"
          title="Lead time"
          subtitle="Before paper runs out"
          value={plural(leadDays, 'day')}
          onPress={() => setIsEditingLead(true)}
        />
      </Group>
      <RemindersOffBanner />
      {isEditingLead && (
        <LeadDaysSheet onClose={() => setIsEditingLead(false)} />
      )}
    </>
  );
}
