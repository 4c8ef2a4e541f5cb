import { exportDevApp } from '../support/builds';

export default function setup() {
  process.env.WEB_BUILD = exportDevApp();
}
