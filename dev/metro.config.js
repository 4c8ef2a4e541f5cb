module.exports = require('@desktide/frontend/metro')(__dirname);
