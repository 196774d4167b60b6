function createTopic(id, parentId, label, iconId = null) {
  return { id, objectType: 'mindNode', parentId, label, iconId };
}

export const mindMapExample = {
  id: 'mindMap',
  type: 'mindMap',
  name: 'Spring campaign',
  layoutDirection: 'right',
  objects: [
    createTopic('campaign', null, 'Spring campaign', 'sprout'),
    createTopic('products', 'campaign', 'Products', 'flower'),
    createTopic('kits', 'products', 'Balcony kits'),
    createTopic('herbs', 'kits', 'Herbs'),
    createTopic('tomatoes', 'kits', 'Tomatoes'),
    createTopic('furniture', 'products', 'Garden furniture'),
    createTopic('tools', 'products', 'Hand tools'),
    createTopic('audience', 'campaign', 'Audience', 'accountGroup'),
    createTopic('beginners', 'audience', 'First-time gardeners'),
    createTopic('families', 'audience', 'Young families'),
    createTopic('regulars', 'audience', 'Regular customers'),
    createTopic('channels', 'campaign', 'Channels', 'bullhorn'),
    createTopic('newsletter', 'channels', 'Newsletter'),
    createTopic('social', 'channels', 'Social media'),
    createTopic('videos', 'social', 'How-to videos'),
    createTopic('contest', 'social', 'Photo contest'),
    createTopic('goals', 'campaign', 'Goals', 'bullseyeArrow'),
    createTopic('orders', 'goals', '20% more orders'),
    createTopic('subscribers', 'goals', '5,000 new subscribers'),
    createTopic('returns', 'goals', 'Fewer returns'),
  ],
  edges: [],
};
