import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {useFormat, useOutlook} from '../../../context/AppContext';
import type {RoomOutlook} from '../../../domain/outlook';
import type {Confidence, RunOut} from '../../../domain/prediction';
import {plural} from '../../../utils/words';
import {CONFIDENCE_TEXT, runOutText} from '../stockText';

const CONFIDENCE_ICONS: Record<Confidence, IconName> = {
  low: 'signal-cellular-1',
  medium: 'signal-cellular-2',
  high: 'signal-cellular-3',
};

type Props = {outlook: RoomOutlook};

export function PredictionCard({outlook}: Props): ReactNode {
  return outlook.room.isStorage ? (
    <WholeHomePrediction />
  ) : (
    <RoomPrediction outlook={outlook} />
  );
}

function RoomPrediction({outlook: {runOut, prediction}}: Props): ReactNode {
  const {confidence, dailyRate, sampleDays} = prediction;
  return (
    <Card
      title="Prediction"
      accessory={
        runOut && (
          <Badge
            text={CONFIDENCE_TEXT[confidence]}
            icon={CONFIDENCE_ICONS[confidence]}
            tone="info"
          />
        )
      }>
      <Forecast
        runOut={runOut}
        dailyRate={dailyRate}
        basis={`from ${plural(sampleDays, 'day')} of history`}
      />
    </Card>
  );
}

/** Storage is emptied by the other rooms, so its date is the home's. */
function WholeHomePrediction(): ReactNode {
  const {runOut, dailyRate} = useOutlook();
  return (
    <Card title="Prediction for the whole home">
      <Forecast
        runOut={runOut}
        dailyRate={dailyRate}
        basis="in all rooms together"
      />
    </Card>
  );
}

type ForecastProps = {runOut?: RunOut; dailyRate: number; basis: string};

function Forecast({runOut, dailyRate, basis}: ForecastProps): ReactNode {
  const format = useFormat();
  return (
    <>
      <View>
        <AppText variant="title">{runOutText(runOut)}</AppText>
        {runOut && <AppText>{format.fullDay(runOut.day)}</AppText>}
      </View>
      <AppText color="secondaryText">
        {runOut
          ? `About ${format.rolls(dailyRate * 7)} a week, ${basis}.`
          : 'Log a roll as used, or count the rolls in a few days, to get a date.'}
      </AppText>
    </>
  );
}
