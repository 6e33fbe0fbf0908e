export const LABEL_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];
