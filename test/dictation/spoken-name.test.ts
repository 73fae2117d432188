import {readPhrase} from './support';

test.each([
  ["james o'connor", "James O'Connor"],
  ["Um, it's Fiona McAllister.", 'Fiona McAllister'],
  ['her name is gemma smith-jones', 'Gemma Smith-Jones'],
  ['coordinator mohammed khan', 'Mohammed Khan'],
  ["that's ben carter", 'Ben Carter'],
  ['I spoke to Lisa at the office', 'Lisa'],
  ['mr singh', 'Mr Singh'],
  ["er I think it's Rob Mackie", 'Rob Mackie'],
  ['SARAH LLOYD', 'Sarah Lloyd'],
  ["the name's will turner", 'Will Turner'],
  ["zoë d'arcy", "Zoë D'Arcy"],
  ['paul mccartney please', 'Paul McCartney'],
  ['it was Mark Price', 'Mark Price'],
  ['sean o neill', "Sean O'Neill"],
  ['my coordinator today is Amy Wu', 'Amy Wu'],
  ['Pieter van der Berg', 'Pieter van der Berg'],
  ["Hi, it's Natalie Brooks.", 'Natalie Brooks'],
  ["coordinator's name is liam o'shea", "Liam O'Shea"],
  ["so that'll be jo mcgrath", 'Jo McGrath'],
  ["mary-jane o'hara", "Mary-Jane O'Hara"],
  ['put down steve', 'Steve'],
  ['Dave in transport', 'Dave'],
  ['the co-ordinator was called Raj', 'Raj'],
  ["well it's gary", 'Gary'],
  ['tom hughes full stop', 'Tom Hughes'],
  ['Ian Mckenzie', 'Ian McKenzie'],
  ['name is al green', 'Al Green'],
  ['di stevens', 'Di Stevens'],
  ["it's err michelle", 'Michelle'],
  ['Łukasz Kowalski', 'Łukasz Kowalski'],
  ['émilie durand', 'Émilie Durand'],
  ["it's a guy called pete", 'Pete'],
])('reads and capitalizes the name: %s', (heard, expected) => {
  expect(readPhrase('name', heard).coordinatorName).toBe(expected);
});

test.each([
  ['john sorry jon baker', 'Jon Baker'],
  ["kelly no wait it's kerry walsh", 'Kerry Walsh'],
  ['Sarah Lloyd, sorry, Sarah Floyd.', 'Sarah Floyd'],
])('a correction replaces the name: %s', (heard, expected) => {
  expect(readPhrase('name', heard).coordinatorName).toBe(expected);
});

test.each([
  'hang on',
  'erm er',
  "I don't know",
  'hang on a second',
  'uh huh',
  'not sure',
  "I can't remember",
  'Erm.',
  'never mind',
])('offers nothing for: %s', heard => {
  expect(readPhrase('name', heard)).toEqual({});
});
