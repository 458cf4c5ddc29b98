// An Android selection token is JSON that the app's own picker writes and native
// code reads. iOS tokens are opaque.

export const createSelectionToken = ({packageNames, categories = []}) =>
  JSON.stringify({
    packageNames: [...packageNames].sort(),
    categories: [...categories].sort(),
  });

export const parseSelectionToken = token =>
  token ? JSON.parse(token) : {packageNames: [], categories: []};
