import { useTranslation } from 'react-i18next';
import { flattenAddress } from '@/rules/appointments';
import { normalizePhoneNumber } from '@/rules/links';
import { useFormatter } from './use-display';
import { usePrompt } from './use-prompt';
import { useRuntime } from './use-runtime';

interface Links {
  openUrl(url: string): void;
  callNumber(phoneNumber: string): void;
  callHotline(): void;
  openDirections(address: string): void;
  openSettings(): void;
}

/** When no app handles a link, the user is shown its target instead. */
export function useLinks(): Links {
  const { t } = useTranslation();
  const { isolateNumber } = useFormatter();
  const { ports, agency } = useRuntime();
  const { links } = ports;
  const showPrompt = usePrompt();

  function reportIfUnhandled(isHandled: Promise<boolean>, text: string): void {
    void isHandled.then((result) => result || showPrompt({ title: t('links.cannotOpen'), text }));
  }

  function callNumber(phoneNumber: string): void {
    reportIfUnhandled(links.openDialer(normalizePhoneNumber(phoneNumber)), isolateNumber(phoneNumber));
  }

  return {
    callNumber,
    callHotline: () => callNumber(agency.hotline.phoneNumber),
    openUrl: (url) => reportIfUnhandled(links.openUrl(url), url),
    openDirections: (address) => reportIfUnhandled(links.openDirections(flattenAddress(address)), address),
    openSettings: () => reportIfUnhandled(links.openAppSettings(), t('links.settingsHint')),
  };
}
