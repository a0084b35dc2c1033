export const TURKISH_STEPS = `
4 yemek kaşığı zeytinyağı | Tencereye [2 yemek kaşığı>4 yemek kaşığı] zeytinyağı alıp soğanları kavurun.
4 diş sarımsak | [2 diş>4 diş] sarımsağı ezip yoğurda ekleyin.
2 su bardağı pirinç | Pirinci 3-4 kez yıkayın ve üzerine [3 su bardağı>6 su bardağı] sıcak su ekleyin.
4 su bardağı un | Hamurdan [12>24] adet beze yapıp üzerini örtün.
4 su bardağı un | Hamuru [10>20] eşit parçaya ayırın ve 15 dakika dinlendirin.
2 yumurta | [1>2] yumurtanın sarısını üzeri için ayırın.
2 yumurta | Yumurtalardan birinin akını hamura katın.
500 g kıyma | Harçtan ceviz büyüklüğünde parçalar koparıp [20>40] köfte hazırlayın.
6 patlıcan | Her patlıcanın içine 2 yemek kaşığı kıymalı harç doldurun.
6 patlıcan; 2 domates | Üzerlerine birer dilim domates yerleştirin.
1 yemek kaşığı salça | Salçayı [1,5 su bardağı>3 su bardağı] suyla açıp tepsiye dökün.
1 litre süt | Sütlacı [6>12] kaseye paylaştırın.
1 litre süt; 2 yemek kaşığı nişasta | Nişastayı [yarım çay bardağı>1 çay bardağı] suda ezin.
5 yufka | Tepsiye [2>4] yufkayı aralarına sos sürerek serin.
3 yufka | Yufkaları üst üste koyup 8 üçgen olacak şekilde kesin.
3 su bardağı şeker | Şerbet kaynayınca [3-4 damla>6–8 damla] limon suyu ekleyin.
4 patates | Patatesleri soyup 4 parçaya bölün.
2 soğan | Soğanları dörde bölüp tencereye atın.
1 su bardağı yoğurt | Çorbanın suyundan [1 kepçe>2 kepçe] alıp terbiyeye ekleyin.
2 su bardağı un | Kızgın tavaya 1 kepçe hamur döküp yayın.
1 paket kabartma tozu | [1 paket>2 paket] kabartma tozu ile [1 tutam>2 tutam] tuzu ilave edin.
125 g tereyağı | Tereyağının [25 gramını>50 g'ını] kalıbı yağlamak için ayırın.
3 yumurta | Keki enine 3 kata ayırın.
600 g kuşbaşı et | Etleri her şişte 5 parça olacak şekilde [8>16] şişe dizin. | known failure
300 g asma yaprağı | Yaprağın ortasına 1 tatlı kaşığı iç koyup sarın.
300 g asma yaprağı | Tencerenin dibine [4-5 yaprak>8–10 yaprak] serin.
1 demet maydanoz | [Yarım demet>1 demet] maydanozu ince ince kıyın.
2 limon | [Yarım>1] limonun suyunu sıkın. | known failure
500 g un | Hamuru 50'şer gramlık parçalara ayırın.
500 g un | Bezeleri 5'erli gruplar halinde üst üste koyun.
2 paket bisküvi | Bisküvileri 2 sıra halinde dizin.
2 tatlı kaşığı kahve | Kişi başı 1 fincan su ve 1 tatlı kaşığı kahve koyun.
4 su bardağı un | Bu ölçülerle yaklaşık [30>60] adet kurabiye çıkar.
1 kg tavuk but | Butların üzerine 2-3 çizik atın.
4 yumurta | Ispanağın içinde [4>8] çukur açıp yumurtaları kırın.
200 g çikolata | Kalan [50 gr>100 g] çikolatayı rendeleyin.
3 domates; 4 sivri biber | [2>4] domatesi rendeleyin, [2>4] biberi doğrayın.
5 su bardağı un | Unun [4 su bardağını>8 su bardağını] ekleyin, kalanını azar azar katın.
1 su bardağı bulgur | 1 ölçü bulgura 2 ölçü su kullanın.
2 kg domates | Sosu yarım litrelik [4>8] kavanoza doldurun.
`
