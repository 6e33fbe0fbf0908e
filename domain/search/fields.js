// Where a word was found breaks ties between equally good spellings. A phrase
// is whole when the query covers it: "bar" is all of a bar's term, but only
// part of "juice bar".
export const FIELDS = {
  category: { wholeCost: 0, partCost: 3, isCategory: true },
  speciality: { wholeCost: 2, partCost: 3, isCategory: true },
  keyword: { wholeCost: 1, partCost: 3 },
  street: { wholeCost: 2, partCost: 2 },
  house: { wholeCost: 4, partCost: 4 },
};

export const NAME_COST = 1;
