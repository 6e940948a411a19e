export const renderScroll = undefined;
