import sampleAgency from '@/dev/agency.json';
import { createI18n } from '@/i18n/create-i18n';
import { createFormatter } from '@/rules/formatter';
import type { Agency } from '@/types/agency.type';

export const formatter = createFormatter(createI18n('en'), 'en', sampleAgency as Agency);
