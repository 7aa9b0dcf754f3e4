import {createConfig} from '../browser/createConfig';

export default createConfig(__dirname);
