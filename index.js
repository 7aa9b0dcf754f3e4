import React from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/native/createNativeServices';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
