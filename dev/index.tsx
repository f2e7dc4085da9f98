import '@expo/metro-runtime';
import './preview.css';
import './browser/workarounds';
import {registerRootComponent} from 'expo';
import {App} from '@/app/App';
import {createBrowserServices} from './browser/createBrowserServices';

const services = createBrowserServices();

registerRootComponent(() => <App services={services} />);
