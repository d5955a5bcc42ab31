import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { launch } from '@/launch';
import { createBrowserAgency, createBrowserPorts } from './browser';
import { DevicePanel } from './panel/device-panel';

if (window.location.pathname === '/device') registerRootComponent(DevicePanel);
else launch(createBrowserPorts(), createBrowserAgency());
