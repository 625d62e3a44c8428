export const INITIAL_SCHEMA = `
  CREATE TABLE sites (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    elevationM REAL NOT NULL,
    bortle INTEGER NOT NULL CHECK (bortle BETWEEN 1 AND 9),
    tz TEXT NOT NULL,
    isActive INTEGER NOT NULL
  );

  CREATE TABLE horizons (
    siteId TEXT PRIMARY KEY NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    altitudesJson TEXT NOT NULL
  );

  CREATE TABLE forecastHours (
    siteId TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    time TEXT NOT NULL,
    cloudTotal REAL,
    cloudLow REAL,
    cloudMid REAL,
    cloudHigh REAL,
    precipProb REAL,
    tempC REAL,
    dewPointC REAL,
    humidityPct REAL,
    gustKmh REAL,
    visibilityM REAL,
    fetchedAt TEXT NOT NULL,
    PRIMARY KEY (siteId, time)
  );

  CREATE TRIGGER clearForecastOfMovedSite AFTER UPDATE OF lat, lon ON sites
  WHEN old.lat <> new.lat OR old.lon <> new.lon
  BEGIN
    DELETE FROM forecastHours WHERE siteId = new.id;
  END;

  CREATE TABLE favourites (
    dsoId TEXT PRIMARY KEY NOT NULL,
    addedAt TEXT NOT NULL
  );

  CREATE TABLE rigs (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    focalMm REAL NOT NULL,
    apertureMm REAL NOT NULL,
    reducer REAL NOT NULL,
    sensorWpx INTEGER NOT NULL,
    sensorHpx INTEGER NOT NULL,
    pixelUm REAL NOT NULL,
    isActive INTEGER NOT NULL
  );

  -- A frame outlives its rig, so rigId is not a foreign key and the field size is a copy.
  CREATE TABLE frames (
    id TEXT PRIMARY KEY NOT NULL,
    dsoId TEXT NOT NULL,
    rigId TEXT NOT NULL,
    rigName TEXT NOT NULL,
    widthArcmin REAL NOT NULL,
    heightArcmin REAL NOT NULL,
    centerRa REAL NOT NULL,
    centerDec REAL NOT NULL,
    paDeg REAL NOT NULL,
    mosaicCols INTEGER NOT NULL,
    mosaicRows INTEGER NOT NULL,
    overlapPct REAL NOT NULL,
    savedAt TEXT NOT NULL
  );
`;
