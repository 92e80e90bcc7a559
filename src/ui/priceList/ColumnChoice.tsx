import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';

import type {
  PriceListColumn,
  PriceListField,
  PriceListFieldMapping,
  PriceListPreview,
} from '@/api/schema';
import { joinDetails } from '@/i18n/format';
import { priceListText as text } from '@/i18n/priceList';
import { RowCard } from '@/ui/components/Card';
import { GroupLabel, SectionHeading } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { Sheet } from '@/ui/components/Sheet';

interface ColumnChoiceProps {
  preview: PriceListPreview;
  onChoose: (field: PriceListField, title: string) => void;
}

function ColumnOptions({
  preview,
  mapping,
  onChoose,
}: ColumnChoiceProps & { mapping: PriceListFieldMapping }) {
  const isSuggested = ({ title }: PriceListColumn) => mapping.suggestedTitles.includes(title);
  const suggestedColumns = preview.columns.filter(isSuggested);
  const otherColumns = preview.columns.filter((column) => !isSuggested(column));

  const renderColumns = (columns: PriceListColumn[]) =>
    columns.length > 0 && (
      <RowCard>
        {columns.map(({ title, sample }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={text.sample(sample)}
            onPress={() => onChoose(mapping.field, title)}
          />
        ))}
      </RowCard>
    );

  return (
    <>
      <SectionHeading title={text.columnQuestion(text.fields[mapping.field])} />
      {renderColumns(suggestedColumns)}
      {suggestedColumns.length > 0 && otherColumns.length > 0 && (
        <GroupLabel>{text.otherColumns}</GroupLabel>
      )}
      {renderColumns(otherColumns)}
    </>
  );
}

/** Asks about the first field for which the file has no column, or several. */
export function ColumnQuestion(props: ColumnChoiceProps) {
  const mapping = props.preview.mappings.find(({ needsChoice }) => needsChoice);
  return mapping ? <ColumnOptions {...props} mapping={mapping} /> : null;
}

/** Names the columns in use, and opens a sheet in which each can be changed. */
export function ColumnMappingRow({ preview, onChoose }: ColumnChoiceProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [editedMapping, setEditedMapping] = useState<PriceListFieldMapping | null>(null);

  function closeSheet(): void {
    setIsOpen(false);
    setEditedMapping(null);
  }

  return (
    <>
      <ListRow
        title={text.columnsUsed}
        subtitle={joinDetails(...preview.mappings.map(({ title }) => title))}
        leading={<IconCircle icon={Columns3} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={text.columns} onClose={closeSheet}>
          {editedMapping ? (
            <ColumnOptions
              preview={preview}
              mapping={editedMapping}
              onChoose={(field, title) => {
                closeSheet();
                onChoose(field, title);
              }}
            />
          ) : (
            <RowCard>
              {preview.mappings.map((mapping) => (
                <ListRow
                  key={mapping.field}
                  title={text.fields[mapping.field]}
                  subtitle={mapping.title ?? text.columnUnused}
                  onPress={() => setEditedMapping(mapping)}
                />
              ))}
            </RowCard>
          )}
        </Sheet>
      )}
    </>
  );
}
