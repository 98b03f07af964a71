import { appendHashtags, findCaptionHashtags, parseHashtags } from './hashtags';

test('typed hashtags are lower-cased and deduplicated, whatever separates them', () => {
  expect(parseHashtags('#Denim, été  #denim#wool')).toEqual(['denim', 'été', 'wool']);
});

test('only words after a # in a caption are hashtags', () => {
  expect(findCaptionHashtags('Camel over olive, #Layers.')).toEqual(['layers']);
});

test('a hashtag that the caption contains is not appended again', () => {
  expect(appendHashtags('All the #Layers', ['layers', 'wool'])).toBe('All the #Layers #wool');
});
