/** The Welcome picture lies on the hero card, so it too is the same in light and dark. */
export const sceneColors = {
  farHill: '#4338CA',
  nearHill: '#4F46E5',
  cloud: '#5B54E8',
  road: '#1E1B4B',
  wall: '#C7D2FE',
  roof: '#818CF8',
  opening: '#3730A3',
  tree: '#34D399',
  bus: '#FBBF24',
  busTrim: '#D97706',
  glass: '#E0E7FF',
  tyre: '#0F172A',
  tick: '#059669',
  light: '#FFFFFF',
  skins: ['#8D5A3B', '#F2C29B', '#C68B59'],
  shirts: ['#F472B6', '#6366F1', '#10B981'],
} as const;
