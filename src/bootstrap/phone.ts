import { createLocalHealth, systemHealth } from '@features/health';
import { createLiveStatus, createLocalLiveStatus, systemSurfaces } from '@features/liveStatus';
import { onEveryRideFix } from '@features/location';
import { usesLocalServices } from '@shared/config';
import { providePorts } from '@shared/ports';
import { createVoice, phoneHaptics } from '@shared/signals';

const log = (line: string): void => console.info(line);

export function launchPhone(): void {
  const voice = createVoice();
  const liveStatus = usesLocalServices ? createLocalLiveStatus(log) : createLiveStatus(systemSurfaces);
  const health = usesLocalServices ? createLocalHealth({ log }) : systemHealth;
  providePorts({ voice, haptics: phoneHaptics, liveStatus, health });
  onEveryRideFix(voice.tend);
  // Whatever is showing now was left by an app that was killed.
  void liveStatus.end();
}
