"""A store's stock routes, called as one member of its staff."""

from pegwise.catalogue.models import StockItem
from pegwise.stores.models import Store


class StockConsole:
    def __init__(self, client, factory, store, staff):
        self.client = client
        self.factory = factory
        self.store = store
        self.staff = staff

    @classmethod
    async def create(cls, client, factory):
        store = await factory.create_store()
        return cls(client, factory, store, await factory.create_staff(store))

    async def send_request(self, method, path, **options):
        url = f"/stores/{self.store.id}{path}"
        return await self.client.request(method, url, headers=self.staff.headers, **options)

    async def add_item(self, name=None, price_paise=84_000, in_stock=True, **product_values):
        product = await self.factory.create_product(name, **product_values)
        await self.factory.create_stock_item(self.store, product, price_paise, in_stock)
        return product

    async def edit_item(self, product, **values):
        body = {"pricePaise": 84_000, "inStock": True, "expectedVersion": 1} | values
        return await self.send_request("PUT", f"/stock/{product.id}", json=body)

    async def list_names(self, path="/stock", **params):
        response = await self.send_request("GET", path, params=params)
        return [item["name"] for item in response.json()["items"]]

    async def preview_file(self, content, **fields):
        files = {"file": ("prices", content)}
        return await self.send_request("POST", "/price-list/preview", files=files, data=fields)

    async def import_file(self, content, **fields):
        data = {"catalogueVersion": (await self.load_store()).catalogue_version} | fields
        files = {"file": ("prices", content)}
        return await self.send_request("POST", "/price-list", files=files, data=data)

    async def load_store(self):
        [store] = await self.factory.load_rows(Store, Store.id == self.store.id)
        return store

    async def load_items(self):
        return await self.factory.load_rows(StockItem, StockItem.store_id == self.store.id)
