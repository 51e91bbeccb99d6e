// Stands in for each of unused-modules.js.
module.exports = {};
