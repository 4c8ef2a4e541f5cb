// What PDF.js uses and the WebViews of older phones lack. Metro cannot bundle `core-js/actual/iterator`,
// so the modules are imported one by one.
import 'core-js/modules/es.array-buffer.transfer-to-fixed-length';
import 'core-js/modules/es.iterator.constructor';
import 'core-js/modules/es.iterator.every';
import 'core-js/modules/es.iterator.filter';
import 'core-js/modules/es.iterator.find';
import 'core-js/modules/es.iterator.flat-map';
import 'core-js/modules/es.iterator.for-each';
import 'core-js/modules/es.iterator.map';
import 'core-js/modules/es.iterator.some';
import 'core-js/modules/es.iterator.to-array';
import 'core-js/modules/es.math.sum-precise';
import 'core-js/modules/es.set.intersection.v2';
import 'core-js/modules/es.uint8-array.from-base64';
import 'core-js/modules/es.uint8-array.to-base64';
import 'core-js/modules/es.uint8-array.to-hex';
import 'core-js/modules/web.url.parse';
