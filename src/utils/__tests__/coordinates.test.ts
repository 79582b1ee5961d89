import { parseCoordinates } from '../coordinates';

describe('parseCoordinates', () => {
  it.each([
    '46.523, -121.4512',
    '46.523,-121.4512',
    '  46.523   -121.4512\n',
    '(46.523, -121.4512)',
    '+46.523, −121.4512',
    '46,523 -121,4512',
    '46,523; -121,4512',
    '46,523, -121,4512',
    '46.523° N, 121.4512° W',
    '46.523n 121.4512w',
    'W 121.4512 N 46.523',
    '46°31.380′N 121°27.072′W',
    'N 46° 31.380 W 121° 27.072',
    '46°31\'22.8"N 121°27\'04.3"W',
    '46°31’22.8” N  121°27’4.3” W',
    '46 31 22.8, -121 27 04.3',
    'Latitude: 46.523 Longitude: -121.4512',
    'lon=-121.4512, lat=46.523',
    'geo:46.523,-121.4512?z=15',
    'geo:0,0?q=46.523,-121.4512(Trailhead)',
    'https://www.google.com/maps/@46.523,-121.4512,15z',
    'https://www.google.com/maps/place/Ridge/@46.6,-121.5,12z/data=!8m2!3d46.523!4d-121.4512',
    'https://www.google.com/maps/search/?api=1&query=46.523%2C-121.4512',
    'https://maps.apple.com/?ll=46.523,-121.4512&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=46.523&mlon=-121.4512#map=12/46.6/-121.5',
    'https://www.openstreetmap.org/#map=15/46.523/-121.4512',
  ])('parses %j', (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(46.523, 4),
      lon: expect.closeTo(-121.4512, 4),
    });
  });

  it('keeps the sign of an angle under one degree', () => {
    expect(parseCoordinates('51 30, -0 30')).toEqual({ lat: 51.5, lon: -0.5 });
  });

  it('parses the southern and eastern hemispheres', () => {
    expect(parseCoordinates('43.5 S 170.1 E')).toEqual({ lat: -43.5, lon: 170.1 });
  });

  it.each([
    '',
    'Eagle Ridge',
    '46.523',
    '46,523',
    '46°31.380′',
    '46°31′N',
    '91, 10',
    '-121.4512, 46.523',
    '46.5, 181',
    '46°61′N 121°27′W',
    '46.5 N 121.4 N',
    '46.523, -121.4512, 1450',
    'Highway 12, mile 40',
    '10T 618789 5153330',
    'https://maps.app.goo.gl/a1B2',
  ])('rejects %j', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});
