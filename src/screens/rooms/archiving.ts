import {showToast} from '../../components/toast';
import type {AppStore} from '../../store/appStore';
import {editRoom} from '../../store/roomActions';
import type {Room} from '../../types/records';

export function archiveRoom(app: AppStore, room: Room): void {
  const onUndo = editRoom(app, room.id, {archived: true});
  showToast(`Archived ${room.name}.`, {onUndo});
}

export function unarchiveRoom(app: AppStore, room: Room): void {
  editRoom(app, room.id, {archived: false});
  showToast(`${room.name} is back on Home.`);
}
