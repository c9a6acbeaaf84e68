import {
  FiArchive,
  FiBriefcase,
  FiHome,
  FiMapPin,
  FiRotateCcw,
  FiTrash2,
  FiTruck,
  FiUserCheck,
  FiUsers,
  FiUserX,
} from 'react-icons/fi';

/** The Feather icons that the shared descriptions name. */
export const ICONS = {
  archive: FiArchive,
  briefcase: FiBriefcase,
  home: FiHome,
  'map-pin': FiMapPin,
  'rotate-ccw': FiRotateCcw,
  'trash-2': FiTrash2,
  truck: FiTruck,
  'user-check': FiUserCheck,
  'user-x': FiUserX,
  users: FiUsers,
};
