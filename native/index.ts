import type { Ports } from '@/ports';
import { accessibility } from './accessibility';
import { authentication } from './authentication';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { cryptography } from './crypto';
import { databases } from './databases';
import { DatePicker } from './date-picker';
import { device } from './device';
import { DirectionProvider } from './direction-provider';
import { durableFiles } from './durable-files';
import { exporter } from './exporter';
import { haptics } from './haptics';
import { images } from './images';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { notifications } from './notifications';
import { PdfView } from './pdf-view';
import { pickers } from './pickers';
import { printer } from './printer';
import { push } from './push';
import { secureStorage } from './secure-storage';
import { settingsStorage } from './settings-storage';
import { temporaryFiles } from './temporary-files';
import { transport } from './transport';

export const nativePorts: Ports = {
  secureStorage,
  settingsStorage,
  databases,
  durableFiles,
  temporaryFiles,
  crypto: cryptography,
  transport,
  connectivity,
  clock,
  lifecycle,
  device,
  authentication,
  links,
  clipboard,
  haptics,
  pickers,
  images,
  exporter,
  printer,
  calendar,
  push,
  notifications,
  accessibility,
  PdfView,
  DatePicker,
  DirectionProvider,
};
