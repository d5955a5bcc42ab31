import type { i18n as I18n } from 'i18next';
import type { Ports } from '@/ports';
import type { Synchronizer, SynchronizerDependencies } from '@/queries/synchronizer';
import type { PreferencesStore } from '@/store/preferences';
import type { Secrets } from '@/store/secrets';
import type { Agency } from '@/types/agency.type';

/** What exists for the whole life of the process, whoever is signed in. */
export interface Environment {
  ports: Ports;
  agency: Agency;
  i18n: I18n;
  preferences: PreferencesStore;
  secrets: Secrets;
  createSynchronizer(dependencies: SynchronizerDependencies): Synchronizer;
}
