// Gives lists a 900-point viewport and 100-point rows. Without sizes, FlashList renders every row.
import '@shopify/flash-list/jestSetup';

// In version 2.0.2, jestSetup also replaces FlashList with an export that does not exist.
jest.dontMock('@shopify/flash-list');
