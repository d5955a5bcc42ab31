import { launch } from '@/launch';
import { nativePorts } from '@/native';
import { readBundledAgency } from '@/native/agency';

launch(nativePorts, readBundledAgency());
