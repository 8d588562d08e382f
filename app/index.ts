import { registerRootComponent } from 'expo';
// Before the app, so that the fonts arrive while its code runs.
import '@/root/fonts';
import { App } from '@/root/App';

registerRootComponent(App);
