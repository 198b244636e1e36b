// Phones have no `crypto`, which ids need.
import 'react-native-get-random-values';

// Hermes has neither of these, and translations need them for plurals.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pl.js';

// @date-fns/tz reads a zone's offset from an English `longOffset` format, which
// Hermes does not give. date-fns writes all dates, so no other locale is needed.
// This formatter defaults to UTC: always name the zone.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
