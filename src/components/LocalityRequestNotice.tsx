import type { ReactElement } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { useServices } from './ServicesContext';
import type { LocalityRequest } from './useLocalityRequest';

const FAILURE_TEXTS = {
  denied: { title: 'Location is off or not allowed', message: 'Turn it on in Settings, or choose the place yourself.' },
  unavailable: {
    title: 'Location unavailable',
    message: 'Check that location is on and try under open sky, or choose the place yourself.',
  },
  outside_region: {
    title: 'You are outside the area this guide covers',
    message: 'Nothing is filtered by place. Snakes that are not in this guide may live here.',
  },
};

interface LocalityRequestNoticeProps {
  request: LocalityRequest;
  onChooseManually(): void;
}

export function LocalityRequestNotice({ request, onChooseManually }: LocalityRequestNoticeProps): ReactElement | null {
  const { openSettings } = useServices();
  if (request.status === 'idle' || request.status === 'pending') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      isAlert
      {...FAILURE_TEXTS[request.status]}
      actions={
        <>
          <Button size="small" variant="surface" label="Choose a place" onPress={onChooseManually} />
          {request.status === 'denied' && (
            <Button size="small" variant="text" label="Settings" onPress={openSettings} />
          )}
          <Button size="small" variant="text" label="Dismiss" onPress={request.reset} />
        </>
      }
    />
  );
}
