import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { RegionWarning } from '../../sightings/regionWarning';
import type { SightingForm } from './useSightingForm';

export function OutsideRegionSheet({ warning, form }: { warning: RegionWarning; form: SightingForm }): ReactElement {
  const { message, southValues } = warning;
  return (
    <Sheet title={message} onClose={form.resetSaveState}>
      <AppText>
        {southValues
          ? `This latitude is north of the equator. Did you mean ${southValues.latitudeText}, which is south?`
          : 'These coordinates are outside the region that this guide covers.'}
      </AppText>
      {southValues && <Button label="Change to south and save" onPress={() => form.save(southValues)} />}
      <Button
        variant={southValues ? 'tonal' : 'primary'}
        label="Save anyway"
        onPress={() => form.save(form.values, { isOutsideRegionConfirmed: true })}
      />
      <Button variant="text" label="Keep editing" onPress={form.resetSaveState} />
    </Sheet>
  );
}
