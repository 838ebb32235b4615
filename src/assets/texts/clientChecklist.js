export default {
  search: 'Search clients',
  all: 'All {{count}} shown',
  noMatch: 'No clients match',
  none: 'No clients yet',
};
