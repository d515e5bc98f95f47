import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {showToast} from '../../components/toast';
import {
  useAction,
  useAppState,
  useCurrency,
  useFormat,
  useToday,
} from '../../context/AppContext';
import {suggestionFor} from '../../domain/suggestion';
import {planSuggestedStockup} from '../../store/planActions';
import type {Household} from '../../types/household';
import type {Day, Money} from '../../types/records';
import {rollsText} from '../../utils/words';
import {whatRunsOutText, whatToBuyText, whenText} from './suggestionText';

type Props = {household: Household; onPlanned(day: Day): void};

export function SuggestionCard({household, onPlanned}: Props): ReactNode {
  const run = useAction();
  const format = useFormat();
  const today = useToday();
  const leadDays = useAppState(state => state.settings.leadDays);
  const suggestion = useMemo(
    () => suggestionFor(household, today, leadDays),
    [household, today, leadDays],
  );

  if (!suggestion) {
    return (
      <Card title="No suggestion yet">
        <AppText color="secondaryText">
          Log a few rolls, and the best day to stock up shows here.
        </AppText>
      </Card>
    );
  }
  const {day, sale, amount, saving, planned} = suggestion;

  function plan(): void {
    run(app => {
      const onUndo = planSuggestedStockup(app);
      if (onUndo) {
        showToast('Stock-up planned.', {onUndo});
        onPlanned(day);
      }
    });
  }

  return (
    <Card>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          Stock up {whenText(day, today, format)}
        </AppText>
        {sale && (
          <AppText variant="label">
            In the sale at {sale.store}, until {format.shortDay(sale.endDate)}
          </AppText>
        )}
        <AppText color="secondaryText">
          {whatRunsOutText(suggestion, today, format)}{' '}
          {whatToBuyText(suggestion)}
          {amount.isRough &&
            ' This is a rough guess until you have logged more.'}
        </AppText>
      </View>
      <Row spread>
        {saving !== undefined && <SavingBadge saving={saving} />}
        {amount.rolls === 0 && (
          <Badge tone="low" icon="alert-outline" text="No pack fits" />
        )}
        {planned && (
          <Badge
            tone="info"
            icon="check"
            text={`Planned: ${rollsText(planned.rolls)} ${whenText(planned.date, today, format)}`}
          />
        )}
        {!planned && amount.rolls > 0 && (
          <Button title="Plan stock-up" onPress={plan} style={styles.button} />
        )}
      </Row>
    </Card>
  );
}

function SavingBadge({saving}: {saving: Money}): ReactNode {
  const format = useFormat();
  const currency = useCurrency();
  return saving > 0 ? (
    <Badge
      tone="ok"
      icon="sale-outline"
      text={`Saves ${format.price(saving, currency)} a pack`}
    />
  ) : (
    <Badge tone="low" text="No cheaper than usual" />
  );
}

const styles = StyleSheet.create({
  texts: {gap: 4},
  button: {flexGrow: 1, maxWidth: '100%'},
});
