/**
 * Version 1 listed only the pictured photos in `photoIds`, although a report shows data of every
 * photo of its spots. Which of those existed when it was made is unknown, so all of them count.
 */
export const REPORTS_VERSION_2 = `
UPDATE reports SET photoIds = (
  SELECT json_group_array(id) FROM photos WHERE instr(reports.spotIds, spotId) > 0
);
`;
