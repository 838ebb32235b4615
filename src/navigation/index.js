import {useContext, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useUser} from '../hooks/index.js';
import {OverlayContext} from '../hooks/useOverlays.js';
import {selectEnding} from '../store/session/slice.js';
import {createBookmark} from './bookmark.js';
import Navigator from './Navigator.js';

export default function Navigation() {
  const user = useUser();
  const ending = useSelector(selectEnding);
  const overlays = useContext(OverlayContext);
  const [bookmark] = useState(createBookmark);

  useEffect(() => {
    if (!ending) return;
    overlays.clear();
    if (ending.reason !== 'expired') bookmark.forget();
  }, [ending, bookmark, overlays]);

  // The key starts every screen afresh for the next person.
  return <Navigator key={user?.id} user={user} bookmark={bookmark} />;
}
