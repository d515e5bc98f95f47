import {useFormikContext} from 'formik';
import {useEffect, type ReactNode} from 'react';
import {FieldRow} from '../../components/form/FieldRow';
import {PriceField} from '../../components/form/PriceField';
import {TextField} from '../../components/form/TextField';
import {IconButton} from '../../components/IconButton';

type Props = {scannedBarcode?: string; onScan(): void};

export function ProductFields({scannedBarcode, onScan}: Props): ReactNode {
  const {setFieldValue} = useFormikContext();

  useEffect(() => {
    if (scannedBarcode) {
      setFieldValue('barcode', scannedBarcode);
    }
  }, [scannedBarcode, setFieldValue]);

  return (
    <>
      <TextField
        name="brand"
        label="Brand"
        icon="label-outline"
        autoCapitalize="words"
      />
      <TextField
        name="name"
        label="Name"
        icon="pencil-outline"
        placeholder="Optional"
      />
      <FieldRow>
        <TextField
          name="rollsPerPack"
          label="Rolls per pack"
          icon="paper-roll-outline"
          inputMode="numeric"
        />
        <TextField
          name="sheetsPerRoll"
          label="Sheets per roll"
          icon="note-multiple-outline"
          inputMode="numeric"
        />
      </FieldRow>
      <FieldRow>
        <TextField
          name="ply"
          label="Ply"
          icon="layers-outline"
          inputMode="numeric"
        />
        <PriceField
          name="usualPrice"
          label="Usual price"
          hint="For one pack, if known"
        />
      </FieldRow>
      <TextField
        name="barcode"
        label="Barcode"
        icon="barcode"
        inputMode="numeric"
        placeholder="Optional"
        accessory={
          <IconButton
            icon="barcode-scan"
            label="Scan the barcode"
            onPress={onScan}
          />
        }
      />
    </>
  );
}
