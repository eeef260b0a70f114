import { showToast } from '../components';
import { t, withCause } from '../i18n';

/** Does the work and says whether it succeeded. If not, a toast names the cause and offers Retry. */
export async function attempt(failureText: string, work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    const action = { label: t('common.retry'), onPress: () => void attempt(failureText, work) };
    showToast(withCause(failureText, error), { isError: true, action });
    return false;
  }
}
